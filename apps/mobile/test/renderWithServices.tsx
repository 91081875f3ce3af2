import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import { View } from "react-native";
import { queryClient } from "@/api/queryClient";
import { useSessionStore } from "@/auth/session";
import { getBookmarksQueryKey } from "@/bookmarks/queries";
import { catalogQuery } from "@/events/queries";
import { ServicesContext } from "@/services/services";
import { API_URL } from "./apiMock";

export const MEMBER = {
  id: "user-1",
  authId: "auth-1",
  email: "lea@example.com",
  firstName: "Léa",
  language: "en",
  role: "member",
  createdAt: "2027-01-01T09:00:00Z",
};

function FakeMapView(props) {
  return (
    <View testID="map" {...props}>
      {props.markers.map(({ id, element }) => (
        <View key={id} testID="marker">
          {element}
        </View>
      ))}
    </View>
  );
}

function FakePosterViewer(props) {
  return <View testID="poster-viewer" {...props} />;
}

function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

/** Each fake component exposes its props on a view, so a test can `fireEvent` its callbacks. */
export function createFakeServices() {
  let storedToken = null;
  return {
    apiUrl: API_URL,
    MapView: FakeMapView,
    PosterViewer: FakePosterViewer,
    DateTimePicker: FakeDateTimePicker,
    tokenStore: {
      getToken: async () => storedToken,
      setToken: async (sessionToken) => {
        storedToken = sessionToken;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
    crashReporter: { reportError: jest.fn() },
    notifier: { register: jest.fn(() => jest.fn()), onMessage: jest.fn(() => jest.fn()) },
    shareSheet: { shareLink: jest.fn(async () => {}), shareCalendarFile: jest.fn(async () => {}) },
    imagePicker: { pickImage: jest.fn(async () => null) },
  };
}

/** Renders `element` with fake services. `bookmarkedEvents` implies a signed-in member. */
export function renderWithServices(element, options = {}) {
  const { events, bookmarkedEvents, user = bookmarkedEvents && MEMBER } = options;
  const services = { ...createFakeServices(), ...options.services };
  if (user) useSessionStore.setState({ user });
  if (events) queryClient.setQueryData(catalogQuery.queryKey, { revision: 1, events });
  if (bookmarkedEvents) queryClient.setQueryData(getBookmarksQueryKey(user.id), bookmarkedEvents);
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  render(element, { wrapper });
  return services;
}
