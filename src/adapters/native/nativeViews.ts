import { CameraView } from './views/CameraView';
import { DatePicker } from './views/DatePicker';
import { ImageView } from './views/ImageView';
import { PdfView } from './views/PdfView';

export const nativeViews = { CameraView, DatePicker, PdfView, ImageView };
