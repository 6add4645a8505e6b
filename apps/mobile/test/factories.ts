export { buildPerson, buildTask, type TaskSeed } from "../dev/scenarios/scenario";
