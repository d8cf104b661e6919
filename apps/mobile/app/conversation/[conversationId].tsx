export { TranscriptScreen as default } from "@neerbhoomi/app/src/screens/conversations/TranscriptScreen";
