import { BackHandler, TextInput } from "react-native";

// The bottom sheet's text input calls this on blur; react-native-web has only the older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

// A phone shows no scroll bar at rest.
document.head.insertAdjacentHTML("beforeend", "<style>* { scrollbar-width: none }</style>");
