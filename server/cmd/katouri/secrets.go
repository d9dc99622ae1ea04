package main

import (
	"fmt"
	"io"
	"os"
	"strings"

	"golang.org/x/term"
)

func isInteractive() bool {
	return term.IsTerminal(int(os.Stdin.Fd()))
}

// readSecret uses standard input, because arguments show in the process list and the shell's history.
func readSecret(prompt string) (string, error) {
	if !isInteractive() {
		input, err := io.ReadAll(os.Stdin)
		return strings.TrimRight(string(input), "\r\n"), err
	}
	fmt.Fprint(os.Stderr, prompt)
	secret, err := term.ReadPassword(int(os.Stdin.Fd()))
	fmt.Fprintln(os.Stderr)
	return string(secret), err
}
