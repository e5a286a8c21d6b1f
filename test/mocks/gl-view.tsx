import { Component } from 'react';
import { View } from 'react-native';

import { createFakeGlContext } from '../fakes/gl-context';

/** Every context that a `GLView` has created in this test file, oldest first. */
export const glContexts = [];

/** Stands in for expo-gl's native view, so that the real renderer draws on a no-op context. */
export class GLView extends Component {
  componentDidMount() {
    this.createContext();
  }

  componentWillUnmount() {
    this.gl.isDestroyed = true;
  }

  /** Android does this again whenever it recreates the surface. */
  createContext = () => {
    if (this.gl) this.gl.isDestroyed = true;
    this.gl = createFakeGlContext();
    glContexts.push(this.gl);
    this.props.onContextCreate(this.gl);
  };

  render() {
    return <View testID="gl-view" style={this.props.style} onSurfaceCreate={this.createContext} />;
  }
}
