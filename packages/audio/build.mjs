// Builds nothing yet.
