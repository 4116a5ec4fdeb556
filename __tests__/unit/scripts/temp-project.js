import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** A folder that is new for each test. `write` takes {path: text or JSON}. */
export function tempProject() {
  const project = {
    write(files) {
      for (const [name, content] of Object.entries(files)) {
        const file = path.join(project.root, name);
        fs.mkdirSync(path.dirname(file), {recursive: true});
        fs.writeFileSync(
          file,
          typeof content === 'string' ? content : JSON.stringify(content),
        );
      }
    },
  };
  beforeEach(() => {
    project.root = fs.mkdtempSync(path.join(os.tmpdir(), 'my références #'));
  });
  afterEach(() => fs.rmSync(project.root, {recursive: true}));
  return project;
}
