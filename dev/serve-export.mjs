// Serves the dev entry point's web export. A path that names no file is a screen of the app.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';

createServer((request, response) => {
  const { pathname } = new URL(`http://localhost${request.url}`);
  const filePath = path.join(EXPORT_DIRECTORY, pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  createReadStream(isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html'))
    // `expo export` empties the directory while it builds.
    .on('error', (error) => response.writeHead(503).end(error.message))
    .pipe(response);
}).listen(Number(process.env.PORT), 'localhost');
