import { Option } from 'commander';

export const dataDirOption = () =>
  new Option('--data-dir <dir>', 'the folder for the embedded database');

export const nowOption = () =>
  new Option('--now <time>', 'start the clock at this time, such as 2026-06-15T12:00:00-04:00');

export const portOption = () =>
  new Option('--port <number>', 'the port to listen on (default: 3000)');

export const lanOption = () =>
  new Option('--lan', 'also listen on the local network, unencrypted, to try the app on a phone');

export const noCollectOption = () => new Option('--no-collect', 'fetch nothing from the sources');
