import concurrently from 'concurrently';
import { once } from 'node:events';
import { connect } from 'node:net';
import { settings } from './settings';

const CONNECT_TIMEOUT_MS = 3000;

const dependencies = [
  {
    name: 'PostgreSQL',
    variable: 'DATABASE_URL',
    url: settings.databaseUrl,
    defaultPort: 5432,
  },
  {
    name: 'Redis',
    variable: 'REDIS_URL',
    url: settings.redisUrl,
    defaultPort: 6379,
  },
];

async function isReachable(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port });
  try {
    await once(socket, 'connect', {
      signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
    });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function listDependencyErrors(): Promise<string[]> {
  const errors = [];
  for (const { name, variable, url, defaultPort } of dependencies) {
    if (!URL.canParse(url)) {
      errors.push(`${variable} is not a URL. Set it to the URL of ${name}.`);
      continue;
    }
    const { hostname, port } = new URL(url);
    const portNumber = Number(port || defaultPort);
    if (!(await isReachable(hostname, portNumber))) {
      errors.push(
        `${name} is unreachable at ${hostname}:${portNumber}. Start it, or set ${variable} to its URL.`
      );
    }
  }
  return errors;
}

function startProcesses() {
  const { httpAddress, databaseUrl, redisUrl, metroPort, previewPort } =
    settings;
  const apiUrl = `http://${httpAddress}`;
  console.log(`Preview  http://127.0.0.1:${previewPort}`);
  console.log(`API      ${apiUrl}`);
  console.log(`Metro    http://localhost:${metroPort}\n`);

  return concurrently(
    [
      {
        name: 'server',
        command: 'go run ./dev',
        cwd: 'server',
        env: {
          HTTP_ADDRESS: httpAddress,
          DATABASE_URL: databaseUrl,
          REDIS_URL: redisUrl,
        },
      },
      {
        name: 'metro',
        command: `react-native start --port ${metroPort} --no-interactive`,
      },
      {
        name: 'preview',
        command: `vite --config dev/preview/vite.config.mts --port ${previewPort} --clearScreen false`,
        env: { VITE_API_URL: apiUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] }
  ).result;
}

async function main() {
  const errors = await listDependencyErrors();
  if (errors.length > 0) {
    console.error(errors.join('\n'));
    process.exit(1);
  }
  // concurrently has already printed the output of the process that failed.
  await startProcesses().catch(() => process.exit(1));
}

main();
