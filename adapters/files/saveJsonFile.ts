import { Directory } from 'expo-file-system';

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

export async function saveJsonFile(fileName: string, json: string): Promise<boolean> {
  const outputDirectory = await pickDirectory();
  if (!outputDirectory) return false;
  // A content URI has no child paths, so the document provider creates the file. It renames a duplicate fileName.
  outputDirectory.createFile(fileName, 'application/json').write(json);
  return true;
}
