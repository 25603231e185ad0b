import {PageViewerScreen} from '../../screens/records/PageViewerScreen';
import {RootStack} from './RootStack';

// The back swipe of iOS would compete with panning a zoomed page.
export const pageScreens = (
  <RootStack.Group screenOptions={{animation: 'fade', gestureEnabled: false}}>
    <RootStack.Screen name="PageViewer" component={PageViewerScreen} />
  </RootStack.Group>
);
