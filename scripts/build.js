/** Builds what a package holds beyond the repository's files: the web app and the server's bundle. */
import { buildWebIfStale, installIfStale } from './steps.js';

installIfStale();
buildWebIfStale();
await import('./bundle.js');
