export { useCameraPermission } from './model/useCameraPermission';
export { CameraDeniedMessage } from './ui/CameraDeniedMessage';
