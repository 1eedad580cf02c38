"""Appliance recalls: the bundled CPSC data set, matching and the check job."""
