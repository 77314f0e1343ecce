import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// The part of expo-file-system that the adapters use, on a temporary directory.

const rootDirectory = path.join(tmpdir(), `wardspeak-files-${process.pid}`);

export function deleteAllFiles(): void {
  fs.rmSync(rootDirectory, { recursive: true, force: true });
}

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = path.join(
      ...segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)),
    );
  }

  get name(): string {
    return path.basename(this.uri);
  }

  delete(): void {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class File extends Entry {
  get exists(): boolean {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isFile();
  }

  get size(): number {
    return fs.statSync(this.uri).size;
  }

  create({ overwrite = false }): void {
    fs.mkdirSync(path.dirname(this.uri), { recursive: true });
    fs.writeFileSync(this.uri, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content: string | Uint8Array): void {
    fs.writeFileSync(this.uri, content);
  }

  async text(): Promise<string> {
    return fs.readFileSync(this.uri, 'utf8');
  }

  async move(destination: File, { overwrite = false }): Promise<void> {
    if (destination.exists && !overwrite) throw new Error(`Destination ${destination.uri} exists.`);
    fs.renameSync(this.uri, destination.uri);
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isDirectory();
  }

  get size(): number {
    return this.list().reduce((sum, entry) => sum + entry.size, 0);
  }

  list(): (Directory | File)[] {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) =>
        entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name),
      );
  }
}

export const Paths = {
  document: new Directory(rootDirectory, 'documents'),
  cache: new Directory(rootDirectory, 'cache'),
};
