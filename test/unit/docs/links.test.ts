import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PATH_OR_FILE_NAME = /^\w[\w.-]+(\/[\w./-]*|\.(tsx?|[cm]?js|sql|toml|ya?ml|md|html))$/;
const NOT_CHECKED_IN = /^(\.|(mobile\/)?(android|ios)\b)|(^|\/)(dist|node_modules|\.env)(\/|$)/;

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const file = path.posix.join(folder, entry.name);
    if (NOT_CHECKED_IN.test(file)) return [];
    return entry.isDirectory() ? filesUnder(file) : file;
  });
}

const files = filesUnder('.');
const pages = files.filter((file) => /^(README|docs\/.+)\.md$/.test(file));

function proseOf(page: string) {
  return readFileSync(page, 'utf8').replace(/```.*?```/gs, '');
}

function allIn(page: string, pattern: RegExp) {
  return [...proseOf(page).matchAll(pattern)].map(([, found]) => found!);
}

function anchorsOf(page: string) {
  return allIn(page, /^#+ (.+)$/gm).map((heading) =>
    heading
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-'),
  );
}

function leadsSomewhere(page: string, link: string) {
  const [file, anchor] = link.split('#');
  const target = file ? path.join(path.dirname(page), file) : page;
  return existsSync(target) && (!anchor || anchorsOf(target).includes(anchor));
}

/** A page may leave out a path's first folders, as in `device/contacts.ts`. */
function isInRepository(name: string) {
  return files.some((file) => `/${file}/`.includes(path.posix.join('/', name, '/')));
}

describe.each(pages)('%s', (page) => {
  test('links only to files and headings that exist', () => {
    const links = allIn(page, /(?:\]\(|src=")(?!\w+:)([^\s)"]+)/g);

    expect(links.filter((link) => !leadsSomewhere(page, link))).toEqual([]);
  });

  test('names only paths that exist', () => {
    const names = allIn(page, /`([^`]+)`/g).filter((code) => PATH_OR_FILE_NAME.test(code));

    expect(names.filter((name) => !NOT_CHECKED_IN.test(name) && !isInRepository(name))).toEqual([]);
  });
});
