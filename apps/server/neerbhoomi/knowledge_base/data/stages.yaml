- code: sowing
  name: {en: sowing, hi: बुवाई, ta: விதைப்பு}
- code: planting
  name: {en: planting, hi: रोपाई, ta: நடவு}
- code: establishment
  name: {en: establishment, hi: पौधे जमना, ta: பயிர் வேர் பிடித்தல்}
- code: crown_root
  name: {en: crown root initiation, hi: शिखर जड़ निकलना, ta: கிரீட வேர் விடுதல்}
- code: tillering
  name: {en: tillering, hi: कल्ले निकलना, ta: தூர் கட்டுதல்}
- code: jointing
  name: {en: jointing, hi: गांठ बनना, ta: கணு உருவாதல்}
- code: panicle_initiation
  name: {en: panicle initiation, hi: गभोट, ta: கதிர் உருவாதல்}
- code: heading
  name: {en: heading, hi: बाली निकलना, ta: கதிர் வெளிவருதல்}
- code: flowering
  name: {en: flowering, hi: फूल आना, ta: பூக்கும் பருவம்}
- code: milk
  name: {en: milk stage, hi: दूधिया दाना, ta: பால் பிடித்தல்}
- code: grain_filling
  name: {en: grain filling, hi: दाना भरना, ta: மணி பிடித்தல்}
- code: knee_high
  name: {en: knee height, hi: घुटने तक ऊंचाई, ta: முழங்கால் உயரம்}
- code: tasselling
  name: {en: tasselling, hi: नर मंजरी निकलना, ta: ஆண் பூ வருதல்}
- code: vegetative
  name: {en: vegetative growth, hi: बढ़वार, ta: வளர்ச்சிப் பருவம்}
- code: branching
  name: {en: branching, hi: शाखाएं निकलना, ta: கிளை விடுதல்}
- code: budding
  name: {en: bud formation, hi: कली बनना, ta: மொட்டு விடுதல்}
- code: boll_development
  name: {en: boll development, hi: टिंडे बनना, ta: காய் வளர்ச்சி}
- code: grand_growth
  name: {en: grand growth, hi: तेज़ बढ़वार, ta: வேக வளர்ச்சிப் பருவம்}
- code: earthing_up
  name: {en: earthing up, hi: मिट्टी चढ़ाना, ta: மண் அணைத்தல்}
- code: pegging
  name: {en: pegging, hi: सुइयां बनना, ta: விழுது இறங்குதல்}
- code: pod_filling
  name: {en: pod filling, hi: फली भरना, ta: காய் பிடித்தல்}
- code: tuber_initiation
  name: {en: tuber initiation, hi: कंद बनना, ta: கிழங்கு பிடித்தல்}
- code: tuber_bulking
  name: {en: tuber bulking, hi: कंद बढ़ना, ta: கிழங்கு பெருத்தல்}
- code: bulb_formation
  name: {en: bulb formation, hi: गांठ बनना, ta: வெங்காயம் பிடித்தல்}
- code: bulb_enlargement
  name: {en: bulb enlargement, hi: गांठ बढ़ना, ta: வெங்காயம் பெருத்தல்}
- code: head_formation
  name: {en: head formation, hi: गोभी बनना, ta: பூ அல்லது கோஸ் உருவாதல்}
- code: vining
  name: {en: vine growth, hi: बेल बढ़ना, ta: கொடி ஓடுதல்}
- code: fruit_set
  name: {en: fruit set, hi: फल लगना, ta: பிஞ்சு பிடித்தல்}
- code: fruit_development
  name: {en: fruit growth, hi: फल बढ़ना, ta: காய் பெருத்தல்}
- code: bunch_emergence
  name: {en: bunch emergence, hi: घौद निकलना, ta: குலை தள்ளுதல்}
- code: new_flush
  name: {en: new leaf flush, hi: नई पत्तियां आना, ta: புதுத் தளிர் விடுதல்}
- code: foundation_pruning
  name: {en: foundation pruning, hi: खरड़ छंटाई, ta: பின் கவாத்து}
- code: fruit_pruning
  name: {en: fruit pruning, hi: फल छंटाई, ta: முன் கவாத்து}
- code: monsoon_start
  name: {en: start of the rains, hi: बरसात की शुरुआत, ta: மழைக்காலத் தொடக்கம்}
- code: monsoon_end
  name: {en: end of the rains, hi: बरसात का अंत, ta: மழைக்கால முடிவு}
- code: after_harvest
  name: {en: after harvest, hi: तुड़ाई के बाद, ta: அறுவடைக்குப் பின்}
- code: dry_season
  name: {en: dry months, hi: सूखे महीने, ta: வறண்ட மாதங்கள்}
