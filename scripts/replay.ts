import { runReplay } from './replay/runReplay';

// A reader such as `head` may close the pipe before the output ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    throw error;
  }
});

try {
  // npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
  console.log(runReplay(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()));
} catch (error) {
  console.error(`replay: ${(error as Error).message.replace(/\s+/g, ' ')}`);
  process.exitCode = 1;
}
