// A browser makes room for its keyboard by itself, and the library would bring Reanimated along.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";
