# Romanized words that are also a name in another language, and what they mean in this one.
en: {toriya: toria}
hi: {fool: phool, mater: matar, bore: boring, fir: phir, bad: baad, rat: raat, sat: saat, pad: पड़}
ta: {dhan: தான், than: தான், pani: பனி, bore: borewell, mann: மண், padam: படம், kai: காய், poo: பூ, ver: வேர், kadala: கடலை, malai: மழை, kanakku: கணக்கு, varusha: வருஷம், kaal: கால்}
