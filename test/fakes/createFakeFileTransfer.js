export function createFakeFileTransfer() {
  return {};
}
