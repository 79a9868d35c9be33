"""Draws a motion as video frames. Colours are RGB."""
