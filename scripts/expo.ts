import { runExpo } from "./run-expo";

runExpo(process.argv.slice(2));
