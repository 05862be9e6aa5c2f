"""Signing in, credentials, devices and the profile."""
