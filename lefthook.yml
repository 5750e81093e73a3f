pre-commit:
  parallel: true
  jobs:
    - name: format
      run: npx oxfmt --check
    - name: lint
      run: npx oxlint --deny-warnings
    - name: types
      run: npm run --silent check:types
