import { LineEditorSheet } from './ui/lineEditor/LineEditorSheet';
import { OrderScreen } from './ui/order/OrderScreen';
import { PhotoViewerScreen } from './ui/photo/PhotoViewerScreen';
import { ScanResultScreen } from './ui/ScanResultScreen';
import { withScanProvider } from './ui/withScanProvider';

export const LineEditorView = withScanProvider(LineEditorSheet);
export const OrderView = withScanProvider(OrderScreen);
export const PhotoViewerView = withScanProvider(PhotoViewerScreen);
export const ScanResultView = withScanProvider(ScanResultScreen);
