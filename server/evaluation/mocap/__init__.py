"""Motion-capture recordings of the rotational shot put as ground truth."""
