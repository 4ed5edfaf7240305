/**
 * Code that is compiled into the apps but is no npm package: it comes inside Skia's binaries, or
 * through CocoaPods and Gradle. Each is listed under the text of its licence.
 */
export const NATIVE_WORKS: Record<string, Record<string, string>> = {
  MIT: {
    'Yoga, Fresco and SoLoader': 'Copyright (c) Meta Platforms, Inc. and affiliates.',
    fmt: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    fast_float: 'Copyright (c) 2021 The fast_float authors',
    'SPIndicator and SPAlert': 'Copyright (c) Ivan Vorobei',
    Expat: 'Copyright (c) Thai Open Source Software Center Ltd, Clark Cooper and Expat maintainers',
  },
  'BSD-3-Clause': {
    'Skia, libwebp and glog': 'Copyright (c) Google Inc.',
    'double-conversion': 'Copyright the V8 project authors',
    MMKV: 'Copyright (C) 2018 THL A29 Limited, a Tencent company',
  },
  'Apache-2.0': {
    'AndroidX and Material Components': 'Copyright The Android Open Source Project',
    'Folly and fbjni': 'Copyright (c) Meta Platforms, Inc. and affiliates.',
    Kotlin: 'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors',
    'OkHttp and Okio': 'Copyright Square, Inc.',
    Wuffs: 'Copyright The Wuffs Authors',
  },
};

/** Works under licences of their own, of which no installed package holds a copy. */
export const ACKNOWLEDGED = {
  licence: 'Other licences',
  works: [
    { name: 'Boost', copyright: 'boost.org, Boost Software License 1.0' },
    { name: 'FreeType', copyright: 'Copyright The FreeType Project, freetype.org' },
    { name: 'Google Mobile Ads and UMP SDKs', copyright: 'Copyright Google LLC' },
    { name: 'HarfBuzz', copyright: 'Copyright its authors, harfbuzz.github.io' },
    { name: 'ICU', copyright: 'Copyright Unicode, Inc., unicode.org/license.txt' },
    { name: 'libjpeg-turbo', copyright: 'Copyright its authors, libjpeg-turbo.org' },
    { name: 'libpng', copyright: 'Copyright The PNG Reference Library Authors, libpng.org' },
    { name: 'zlib', copyright: 'Copyright Jean-loup Gailly and Mark Adler, zlib.net' },
  ],
  text: 'Each is used under the licence that its makers publish. This software is based in part on the work of the Independent JPEG Group and of the FreeType Team.',
};
