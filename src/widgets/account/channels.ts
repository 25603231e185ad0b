import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

export const CHANNELS = ['phone', 'email'] as const;

export const channelIcons = {email: Mail, phone: Smartphone};
