import { runPythonModule } from './serverEnvironment';

runPythonModule(process.argv.slice(2));
