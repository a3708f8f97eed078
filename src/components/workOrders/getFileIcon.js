import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';

const getFileIcon = mimeType =>
  mimeType.startsWith('image/') ? ImageIcon : FileText;

export default getFileIcon;
