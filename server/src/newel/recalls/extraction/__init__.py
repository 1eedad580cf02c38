"""Rules that read facts out of the prose and flattened tables of a CPSC notice."""
