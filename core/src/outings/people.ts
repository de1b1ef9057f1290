import type { Outing, OutingPerson } from './schema';

function withPeople(outing: Outing, people: OutingPerson[]): Outing {
  const goingAmong = (some: OutingPerson[]): number =>
    some.filter(({ answer }) => answer === 'going').length;
  const unseen = outing.goingCount - goingAmong(outing.people);

  return { ...outing, people, goingCount: unseen + goingAmong(people) };
}

export function withoutPerson(outing: Outing, userId: string): Outing {
  const others = outing.people.filter(({ member }) => member.id !== userId);

  return withPeople(outing, others);
}

/** Shows an answer that the server may not have yet, in its giver's place or at the end. */
export function withPerson(outing: Outing, person: OutingPerson): Outing {
  const byId = new Map([...outing.people, person].map((each) => [each.member.id, each]));

  return withPeople(outing, [...byId.values()]);
}
