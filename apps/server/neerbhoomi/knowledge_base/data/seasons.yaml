- code: kharif
  name: {en: kharif, hi: खरीफ, ta: காரீஃப்}
  aliases: [khareef, karif, rainy season, monsoon season, barsati, बरसाती, காரிப், காரீப்]
- code: rabi
  name: {en: rabi, hi: रबी, ta: ராபி}
  aliases: [winter season, rabbi, ரபி, குளிர்காலம்]
- code: late_rabi
  name: {en: late rabi, hi: पछेती रबी, ta: பின் ராபி}
  aliases: [late sowing, late sown, pacheti, pichheti, पछेती, पिछेती, தாமத விதைப்பு]
- code: zaid
  name: {en: summer, hi: ज़ायद, ta: கோடை}
  aliases: [zaid, zayad, jayad, जायद, ग्रीष्मकालीन, गरमा, kodai, கோடைப் பட்டம்]
- code: spring
  name: {en: spring, hi: बसंत, ta: இளவேனில்}
  aliases: [basant, basantkalin, बसंतकालीन, suru]
- code: autumn
  name: {en: autumn, hi: शरद, ta: இலையுதிர்}
  aliases: [sharad, sharadkalin, शरदकालीन]
- code: adsali
  name: {en: adsali, hi: अडसाली, ta: அட்சாலி}
- code: boro
  name: {en: boro, hi: बोरो, ta: போரோ}
- code: kuruvai
  name: {en: kuruvai, hi: कुरुवई, ta: குறுவை}
  aliases: [kuruvei, kurvai, குருவை]
- code: samba
  name: {en: samba, hi: सांबा, ta: சம்பா}
  aliases: [sambha]
- code: thaladi
  name: {en: thaladi, hi: थलाडी, ta: தாளடி}
  aliases: [thaaladi, taladi, late samba, pishanam, பிசானம்]
- code: navarai
  name: {en: navarai, hi: नवरई, ta: நவரை}
  aliases: [navarei]
- code: sornavari
  name: {en: sornavari, hi: सोर्णवारी, ta: சொர்ணவாரி}
  aliases: [swarnavari]
- code: chithirai
  name: {en: Chithirai pattam, hi: चित्तिरै पट्टम, ta: சித்திரைப் பட்டம்}
  aliases: [chithirai, chithiraipattam, சித்திரை]
- code: adi
  name: {en: Adi pattam, hi: आडि पट्टम, ta: ஆடிப் பட்டம்}
  aliases: [aadi pattam, adipattam, ஆடிப்பட்டம், ஆடி பட்டம்]
- code: purattasi
  name: {en: Purattasi pattam, hi: पुरट्टासि पट्टम, ta: புரட்டாசிப் பட்டம்}
  aliases: [purattasi, purattasipattam, புரட்டாசி]
- code: karthigai
  name: {en: Karthigai pattam, hi: कार्तिगै पट्टम, ta: கார்த்திகைப் பட்டம்}
  aliases: [karthigai, karthigaipattam, கார்த்திகை]
- code: margazhi
  name: {en: Margazhi pattam, hi: मार्गलि पट्टम, ta: மார்கழிப் பட்டம்}
  aliases: [margazhi, margali, மார்கழி]
- code: thai
  name: {en: Thai pattam, hi: तै पट्टम, ta: தைப் பட்டம்}
  aliases: [thaipattam, தைப்பட்டம், தை பட்டம்]
- code: masi
  name: {en: Masi pattam, hi: मासि पट्टम, ta: மாசிப் பட்டம்}
  aliases: [masipattam, மாசி]
