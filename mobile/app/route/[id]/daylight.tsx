// The planner's first address, which people have kept.
export { default } from './plan';
