import { z } from 'zod';

import { ExplainedError } from '@/src/notices/explain';
import {
  FORMAT_VERSION,
  projectDocumentSchema,
  projectSchema,
  type Project,
  type ProjectDocument,
} from '@/src/project/records';

import type { FileStore } from './fileStore';
import { readJsonFile, writeJsonFile } from './jsonFile';

const MANIFEST_FILE = 'manifest.json';
const DAMAGED = 'Its project file is damaged. Its files have been left as they are.';
const TOO_NEW = 'It was saved by a newer version of Padbloom. Update the app to open it.';

const versionSchema = z.object({ formatVersion: z.int() });
const headingSchema = z.object({ project: projectSchema });

/** No name can hold this text, since JSON escapes the quotes within a string. */
const AFTER_HEADING = ',"scenes":';

/** A manifest opens with its version and project record. One that looks amiss is parsed in full. */
function parseHeading(text: string): unknown {
  const headingEnd = text.indexOf(AFTER_HEADING);
  const looksWhole = headingEnd > 0 && text.endsWith('}');
  return JSON.parse(looksWhole ? `${text.slice(0, headingEnd)}}` : text);
}

async function readAs<Manifest>(
  schema: z.ZodType<Manifest>,
  parse: (text: string) => unknown,
  files: FileStore,
  folder: string,
): Promise<Manifest> {
  try {
    const json = await readJsonFile(files, `${folder}/${MANIFEST_FILE}`, parse);
    if (versionSchema.parse(json).formatVersion > FORMAT_VERSION) throw new ExplainedError(TOO_NEW);
    return schema.parse(json);
  } catch (error) {
    const isDamaged = error instanceof SyntaxError || error instanceof z.ZodError;
    throw isDamaged ? new ExplainedError(DAMAGED) : error;
  }
}

export function readManifest(files: FileStore, folder: string): Promise<ProjectDocument> {
  return readAs(projectDocumentSchema, JSON.parse, files, folder);
}

/** Reads only the record that the list shows, which is a hundredth of a full manifest. */
export async function readProjectRecord(files: FileStore, folder: string): Promise<Project> {
  return (await readAs(headingSchema, parseHeading, files, folder)).project;
}

export function writeManifest(
  files: FileStore,
  folder: string,
  document: ProjectDocument,
): Promise<void> {
  return writeJsonFile(files, `${folder}/${MANIFEST_FILE}`, document);
}
