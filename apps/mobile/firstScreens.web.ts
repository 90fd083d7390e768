// Every launch needs these, so they come with the entry rather than in a chain of later requests.
import "./app/_layout";
import "./app/(main)/_layout";
import "./app/(main)/index";
import "./app/sign-in";
import "./commonChunk";
