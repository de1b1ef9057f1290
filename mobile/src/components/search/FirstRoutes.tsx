import type { Route } from '@cengia/core/routes';
import { Fragment, memo, type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useRowByRow } from '@/src/hooks/search/useRowByRow';

export interface RoutesToDraw {
  routes: readonly Route[];
  rowFor: (route: Route) => ReactElement;
  /** Stands above the rows, and scrolls away with them. */
  header?: ReactNode;
  empty: ReactNode;
}

interface Props extends RoutesToDraw {
  onDrawn: (routes: readonly Route[]) => void;
}

/** The first screenful of results. Its steps do not make the list around it measure itself again. */
export const FirstRoutes = memo(function FirstRoutes(props: Props): ReactNode {
  const { routes, onDrawn } = props;
  const shown = useRowByRow(routes);
  const drawn = shallow(shown, routes);

  useEffect(() => {
    if (drawn) onDrawn(routes);
  }, [drawn, routes, onDrawn]);

  return (
    <View aria-busy={!drawn} className="gap-2.5 pb-2.5">
      {props.header}
      {shown.map((route) => (
        <Fragment key={route.id}>{props.rowFor(route)}</Fragment>
      ))}
      {drawn && routes.length === 0 && props.empty}
    </View>
  );
});
