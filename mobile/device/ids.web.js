// expo-crypto's uuids need HTTPS in a browser, and a site may first try the app over its own network.
export { v4 as newId } from 'uuid';
