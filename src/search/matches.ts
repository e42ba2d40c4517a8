export { findMatches } from "./query/matches";
