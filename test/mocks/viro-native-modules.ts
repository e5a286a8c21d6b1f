import { NativeModules } from 'react-native';

/**
 * Installs stand-ins for Viro's native modules, so that its real JavaScript runs. Call it before
 * Viro is imported. One object serves as iOS's `VRTARUtils` and as the navigator module.
 */
export function installViroNativeModules() {
  const arModule = {
    isARSupported: jest.fn(),
    isARSupportedOnDevice: jest.fn(),
    requestRequiredPermissions: jest.fn(),
    checkPermissions: jest.fn(),
    takeScreenshot: jest.fn(),
    cleanup: jest.fn(),
  };
  // Viro logs a line when it is evaluated.
  jest.spyOn(console, 'log').mockImplementation();
  const materialManager = { setJSMaterials: jest.fn() };
  Object.assign(NativeModules, {
    VRTARUtils: arModule,
    VRTARSceneNavigatorModule: arModule,
    VRTMaterialManager: materialManager,
    VRTAnimationManager: { setJSAnimations: jest.fn() },
  });
  return { arModule, materialManager };
}
