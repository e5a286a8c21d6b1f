import { createNativeServices } from '@/adapters/native-services';
import { registerApp } from '@/register-app';

registerApp(createNativeServices());
