export { AssistantScreen as default } from "@neerbhoomi/app/src/screens/conversations/AssistantScreen";
