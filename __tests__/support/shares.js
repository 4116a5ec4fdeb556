// Leaves files as Inbox.kt and ShareViewController.swift do.
import * as fs from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

async function inboxFolder() {
  const home =
    Platform.OS === 'ios'
      ? await fs.pathForGroup('group.app.referencemoodboard')
      : fs.DocumentDirectoryPath;
  return `${home}/inbox`;
}

/** Resolves to the entry's folder. */
export async function share(entry, name, text = `jpeg ${name}`) {
  const folder = `${await inboxFolder()}/${entry}`;
  await fs.mkdir(folder);
  if (name) await fs.writeFile(`${folder}/name`, name);
  await fs.writeFile(`${folder}/data`, text);
  return folder;
}

export const leftInInbox = async () =>
  (await fs.readDir(await inboxFolder())).map(({name}) => name);
