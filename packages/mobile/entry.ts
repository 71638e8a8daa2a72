// First, so that the database opens while the app's code runs.
import './src/db/instance';
import 'expo-router/entry';
