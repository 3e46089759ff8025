import { router } from 'expo-router';

/** `lineId` is an item's id or the name of a total. Without it the editor adds an item. */
export function openLineEditor(scanId: string, lineId = 'new'): void {
  router.navigate({ pathname: '/line-editor', params: { id: scanId, line: lineId } });
}

export function openPhotoViewer(scanId: string): void {
  router.navigate({ pathname: '/photo-viewer', params: { id: scanId } });
}

export function openOrder(scanId: string): void {
  router.navigate({ pathname: '/order', params: { id: scanId } });
}

export function replaceWithPhotoReview(): void {
  router.replace('/photo-review');
}
