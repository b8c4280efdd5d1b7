import { execSync } from 'node:child_process';

/** Builds the web app, unless `WEB_BUILD_DIRECTORY` names an existing build, such as `app/dist`. */
export default function buildWebApp(): void {
  if (!process.env.WEB_BUILD_DIRECTORY) execSync('npm run build', { stdio: 'inherit' });
}
