// The feed on the phones' own components, which unlike a browser's can be pulled to refresh.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { Problem } from '../../../core/Problem.js';
import { workFacts } from '../../../core/community/workFacts.js';
import { samplePattern } from '../../../dev/samples/patterns.js';
import { startTranslations } from '../../locales/index.js';
import { api } from '../../services/api/client.js';
import { queryClient } from '../../services/api/queryClient.js';
import { CloseUpScreen } from './CloseUpScreen.js';
import { FeedScreen } from './FeedScreen.js';
import { WorkScreen } from './WorkScreen/index.js';

const Stack = createNativeStackNavigator();

const workOf = (name) => ({
  id: name,
  title: name,
  caption: '',
  picture: { url: `/media/${name}`, width: 4, height: 3 },
  author: { id: 'a1', displayName: 'Mei', avatarUrl: null, isArtist: true },
  facts: workFacts(samplePattern(name)),
  liked: false,
  likeCount: 0,
  commentCount: 0,
  createdAt: '2027-01-07T12:00:00.000Z',
});

const pageOf = (...names) => ({ items: names.map(workOf), nextCursor: null });

function showFeed(answers) {
  jest.spyOn(api, 'get').mockImplementation(async (path) => {
    if (!answers[path]) throw Object.assign(new Problem('account.notFound'), { status: 404 });
    return answers[path];
  });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Feed" component={FeedScreen} />
          <Stack.Screen name="Work" component={WorkScreen} />
          <Stack.Screen name="CloseUp" component={CloseUpScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

beforeAll(() => startTranslations('en'));
beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
});

test('a pull brings the newest work, which opens down to its close-up', async () => {
  const answers = { '/feed/latest': pageOf('frog'), '/works/panda': workOf('panda') };
  showFeed(answers);
  await screen.findByText('frog');
  answers['/feed/latest'] = pageOf('panda', 'frog');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  fireEvent.press(await screen.findByText('panda'));
  fireEvent.press(await screen.findByLabelText('Enlarge the picture'));
  expect(await screen.findByText('Pinch or double-tap to zoom')).toBeOnTheScreen();
});

test('a work that went since the feed was read says so, and leaves the feed', async () => {
  showFeed({ '/feed/latest': pageOf('frog') });
  fireEvent.press(await screen.findByText('frog'));
  await screen.findByText('No longer available');
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByText('Be the first to publish')).toBeOnTheScreen();
});
