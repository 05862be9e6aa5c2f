"""Events, their occurrences, public holidays and the ICS feed."""
