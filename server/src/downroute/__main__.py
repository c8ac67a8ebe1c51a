from downroute.cli import cli

cli(prog_name="downroute")
