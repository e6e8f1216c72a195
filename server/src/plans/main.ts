import { runPlanCommand } from './plan-command.ts';

const { done, message } = await runPlanCommand(process.argv.slice(2), process.env);
(done ? process.stdout : process.stderr).write(`${message}\n`);
process.exitCode = done ? 0 : 1;
