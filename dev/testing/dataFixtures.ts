import path from 'node:path';

export function getDataFixturePaths(version: number) {
  const directory = path.join(__dirname, '..', 'fixtures', `version${version}`);
  return {
    databasePath: path.join(directory, 'tendril.sqlite'),
    exportPath: path.join(directory, 'export.json'),
  };
}
