"""The family, its members, invites and departures."""
