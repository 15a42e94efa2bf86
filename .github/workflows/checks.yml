name: Checks

on:
  pull_request:
  push:
    branches: [main]

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  check:
    name: ${{ matrix.name }}
    runs-on: ubuntu-latest
    timeout-minutes: 20
    strategy:
      fail-fast: false
      matrix:
        include:
          - { name: Lint, script: lint }
          - { name: Formatting, script: 'format:check' }
          - { name: Types, script: typecheck }
          - { name: Phone bundles and prebuild, script: 'check:phones' }
          - { name: Installed package, script: 'check:package' }
    steps:
      - uses: actions/checkout@v4
      - uses: ./.github/actions/set-up
      - run: npm run ${{ matrix.script }}

  test:
    name: Tests
    runs-on: ubuntu-latest
    timeout-minutes: 30
    services:
      postgres:
        image: postgres:15
        env:
          POSTGRES_HOST_AUTH_METHOD: trust
        ports: ['5432:5432']
        options: --health-cmd "pg_isready --host 127.0.0.1" --health-interval 2s --health-retries 30
    env:
      TEST_DATABASE_URL: postgres://postgres@127.0.0.1:5432/postgres
    steps:
      - uses: actions/checkout@v4
      - uses: ./.github/actions/set-up
      - run: npm run test:suites
