"""Keyframed throws with exact ground truth, as landmarks or as video."""
