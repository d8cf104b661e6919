"""What every package needs and no feature owns: settings, the database, the clock and logs."""
