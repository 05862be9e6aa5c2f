import { File, Paths } from 'expo-file-system'

import { fileStore } from '../fileStore'

const listPaths = async (prefix: string) => (await fileStore.listFiles(prefix)).map((file) => file.path)

it('moves a picked file out of the cache directory', async () => {
  const pickedFile = new File(Paths.cache, 'picked.jpg')
  pickedFile.write('photo')

  const sizeBytes = await fileStore.importFile(pickedFile.uri, 'import/queue/a')

  expect([sizeBytes, pickedFile.exists]).toEqual([5, false])
  expect(await fileStore.findUri('import/queue/a')).toBe(new File(Paths.document, 'import/queue/a').uri)
})

it('lists the files of subdirectories by their paths', async () => {
  await fileStore.writeText('list/a', 'text')
  await fileStore.copyFile('list/a', 'list/named/Term dates.pdf')

  expect((await listPaths('list/')).sort()).toEqual(['list/a', 'list/named/Term dates.pdf'])
})

it('lists nothing for a missing directory', async () => {
  expect(await listPaths('missing/')).toEqual([])
})

it('stores a complete download at its path', async () => {
  await fileStore.downloadFile('https://example.com/files/a', 'download/a', {})

  expect(await listPaths('download/')).toEqual(['download/a'])
})

it('does not present an interrupted download as the file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    ;(destination as File).write('half')
    throw new Error('Connection reset')
  })

  await expect(fileStore.downloadFile('https://example.com/files/a', 'interrupted/a', {})).rejects.toThrow()

  expect(await fileStore.findUri('interrupted/a')).toBeUndefined()
})

it('deletes a file, and succeeds if it is already gone', async () => {
  await fileStore.writeText('delete/a', 'text')

  await fileStore.deleteFile('delete/a')
  await fileStore.deleteFile('delete/a')

  expect(await listPaths('delete/')).toEqual([])
})
