export { type AnyPlace, namesOf, type Place, type PlaceKind, placeName, spotsOf } from './place';
export * from './table';
export * from './vicinity';
